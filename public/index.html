<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta
            name="viewport"
            content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
        />
        <title>Zvono</title>
        <style>
            html,
            body,
            #root {
                height: 100%;
            }
            body {
                margin: 0;
                overflow: hidden;
                background: #071c36;
            }
            #root {
                display: flex;
            }
            * {
                scrollbar-width: thin;
            }
            :focus-visible {
                outline: 2px solid var(--focus-ring);
                outline-offset: 2px;
            }
        </style>
    </head>
    <body>
        <noscript>Zvono needs JavaScript. Звоно захтијева JavaScript.</noscript>
        <div id="root"></div>
    </body>
</html>
