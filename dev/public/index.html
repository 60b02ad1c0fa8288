<!doctype html>
<html lang="%LANG_ISO_CODE%">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
        <title>%WEB_TITLE%</title>
        <link rel="icon" href="/favicon.png" />
        <style>
            html,
            body,
            #root {
                height: 100%;
            }
            body {
                margin: 0;
                overflow: hidden;
                -webkit-font-smoothing: antialiased;
            }
            #root {
                display: flex;
                position: relative;
                overflow: clip;
            }
            * {
                scrollbar-width: none;
            }

            /* A wide window shows the app at the size of a phone. */
            @media (min-width: 900px) {
                body {
                    display: flex;
                    align-items: center;
                    justify-content: center;
                    background: radial-gradient(circle at 50% 30%, #3b3f73, #15162a 75%);
                }
                #root {
                    width: 390px;
                    height: min(844px, 100% - 48px);
                    border-radius: 32px;
                    box-shadow:
                        0 0 0 10px #08080f,
                        0 0 0 12px #4b4f78,
                        0 30px 80px #000a;
                }
            }
        </style>
    </head>
    <body>
        <div id="root"></div>
    </body>
</html>
