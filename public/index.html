<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <!-- Firestore's listener tests the network by loading an image from google.com. -->
    <meta http-equiv="Content-Security-Policy" content="img-src 'self' data:" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Grip Strength needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
