<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta
            name="viewport"
            content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
        />
        <title>%WEB_TITLE%</title>
        <style>
            html,
            body,
            #root {
                height: 100%;
                margin: 0;
            }
            /* Dark until the app draws, like the splash on a phone, so that no start flashes white. */
            body {
                overflow: hidden;
                background: #0a0a0a;
                color: #e0e0e0;
            }
            #root {
                display: flex;
            }
            * {
                scrollbar-color: #737373 transparent;
            }
        </style>
    </head>
    <body>
        <noscript>This app needs JavaScript.</noscript>
        <div id="root"></div>
    </body>
</html>
