import axios, { AxiosError } from 'axios';
import { createHttpSyncApi } from '../httpSyncApi';

// What the real server answers is in the contract suite. These are the answers of whatever stands in between.
function apiAnswering(status, data) {
    axios.defaults.adapter = async (config) => {
        const response = { status, data, headers: {}, config };
        if (status >= 400) throw new AxiosError('Failed', undefined, config, undefined, response);
        return response;
    };
    return createHttpSyncApi('http://sync.invalid');
}

test("a Wi-Fi sign-in page's 200 confirms nothing", async () => {
    const api = apiAnswering(200, '<html>Sign in</html>');
    for (const call of [() => api.requestToken('r', 'd'), () => api.push('t', []), () => api.pull('t', 0), () => api.erase('t')]) {
        await expect(call()).rejects.toMatchObject({ status: 0, message: 'The answer did not come from the sync server' });
    }
});

test("a proxy's error page keeps its status", async () => {
    await expect(apiAnswering(413, '<html>Too large</html>').push('t', [])).rejects.toMatchObject({ status: 413, rejected: [] });
});
