import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';

let player: AudioPlayer | undefined;

export async function chime() {
    if (!player) {
        // Referees keep their phones on silent, and a chime must not stop anything else that plays.
        await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
        player = createAudioPlayer(require('../../assets/chime.wav'));
    }
    await player.seekTo(0);
    player.play();
}
