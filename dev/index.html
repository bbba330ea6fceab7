<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Kaha</title>
    <link rel="icon" href="data:," />
    <style>
      @font-face {
        font-family: PlusJakartaSans-Medium;
        src: url(../assets/fonts/PlusJakartaSans-Medium.ttf);
      }
      @font-face {
        font-family: PlusJakartaSans-SemiBold;
        src: url(../assets/fonts/PlusJakartaSans-SemiBold.ttf);
      }
      @font-face {
        font-family: PlusJakartaSans-Bold;
        src: url(../assets/fonts/PlusJakartaSans-Bold.ttf);
      }
      @font-face {
        font-family: MaterialDesignIcons;
        src: url(../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf);
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* Positions glyphs at subpixel offsets, as a phone does. */
      * {
        text-rendering: geometricPrecision;
      }
      /* A phone draws no focus ring around a text field. */
      input,
      textarea {
        outline: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="/main.tsx"></script>
  </body>
</html>
