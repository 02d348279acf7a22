<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
        <meta name="theme-color" content="#0A1628" />
        <meta name="description" content="An offline game clock and suspension tracker for handball referees" />
        <title>Handball Referee</title>
        <link rel="manifest" href="/manifest.json" />
        <link rel="apple-touch-icon" href="/icons/apple-touch.png" />
        <style>
            html,
            body,
            #root {
                height: 100%;
            }
            html,
            body {
                margin: 0;
                overflow: hidden;
                background: #0a1628;
                /* A pull must not reload a live game. */
                overscroll-behavior: none;
            }
            /* Two quick taps are two goals, not a zoom. */
            * {
                touch-action: manipulation;
                -webkit-tap-highlight-color: transparent;
            }
            #root {
                display: flex;
            }
        </style>
    </head>
    <body>
        <noscript><p style="color: #f0ede6">Handball Referee needs JavaScript. Turn it on and reload.</p></noscript>
        <div id="root"></div>
        <script>
            // Expo's dev server has no worker, and is the only one to serve a ".bundle".
            addEventListener('load', () => {
                if (!document.querySelector('script[src*=".bundle"]')) navigator.serviceWorker?.register('/sw.js');
            });
        </script>
    </body>
</html>
