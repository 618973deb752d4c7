<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Snellscope</title>
    <link rel="icon" href="data:," />
    <style>
      @font-face {
        font-family: 'Inter-Medium';
        src: url('/assets/assets/fonts/Inter-Medium.ttf');
      }
      @font-face {
        font-family: 'Inter-Regular';
        src: url('/assets/assets/fonts/Inter-Regular.ttf');
      }
      @font-face {
        font-family: 'Inter-SemiBold';
        src: url('/assets/assets/fonts/Inter-SemiBold.ttf');
      }
      @font-face {
        font-family: 'STIXTwoText-Italic';
        src: url('/assets/assets/fonts/STIXTwoText-Italic.ttf');
      }
      @font-face {
        font-family: 'STIXTwoText-Regular';
        src: url('/assets/assets/fonts/STIXTwoText-Regular.ttf');
      }
      @font-face {
        font-family: 'STIXTwoText-SemiBold';
        src: url('/assets/assets/fonts/STIXTwoText-SemiBold.ttf');
      }
      @font-face {
        font-family: 'MaterialDesignIcons';
        src: url('/assets/node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #070a12;
      }
      #root {
        display: flex;
      }
      /* A phone draws no focus ring around a text field. */
      input,
      textarea {
        outline: none;
      }
      #build-status {
        margin: auto;
        padding: 24px;
        color: #c3ccdb;
        font:
          15px/1.5 'Inter-Regular',
          sans-serif;
        text-align: center;
      }
    </style>
  </head>
  <body>
    <div id="root">
      <p id="build-status" role="status">
        Building Snellscope. The first build takes a minute or more.
      </p>
    </div>
    <script
      defer
      src="/dev/index.bundle?platform=web&dev=true"
      onerror="
        document.getElementById('build-status').textContent =
          'The build failed. The terminal shows the error.'
      "
    ></script>
  </body>
</html>
