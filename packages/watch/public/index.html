<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="theme-color" content="#000000" />
        <title>Handball Referee: watch</title>
        <link rel="manifest" href="/watch/manifest.json" />
        <style>
            body {
                margin: 0;
                overflow: hidden;
                overscroll-behavior: none;
                color: #fff;
                background: #000;
            }
            #root {
                display: flex;
                height: 100vh;
                touch-action: manipulation;
            }
        </style>
    </head>
    <body>
        <noscript>Turn JavaScript on and reload.</noscript>
        <div id="root"></div>
        <script>
            addEventListener('load', () => navigator.serviceWorker?.register('/watch/sw.js'));
        </script>
    </body>
</html>
