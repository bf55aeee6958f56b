<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Wearworth</title>
    <link rel="icon" href="data:," />
    <style>
      @font-face {
        font-family: Inter-Regular;
        src: url(/fonts/Inter-Regular.ttf);
      }
      @font-face {
        font-family: Inter-SemiBold;
        src: url(/fonts/Inter-SemiBold.ttf);
      }
      @font-face {
        font-family: Inter-Bold;
        src: url(/fonts/Inter-Bold.ttf);
      }
      @font-face {
        font-family: Inter-ExtraBold;
        src: url(/fonts/Inter-ExtraBold.ttf);
      }
      @font-face {
        font-family: Ionicons;
        src: url(/fonts/Ionicons.ttf);
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      #root {
        display: flex;
        overflow: hidden;
        background: #5b21b6;
      }
      #root > p {
        margin: auto;
        padding: 32px;
        color: white;
        font: 16px Inter-Regular;
        text-align: center;
      }
      #root.framed {
        background: #dcdee8;
      }
      iframe {
        width: 390px;
        height: min(844px, 96%);
        margin: auto;
        border: 0;
        border-radius: 32px;
        box-shadow: 0 16px 48px #1a1c2e40;
      }
      input,
      textarea {
        outline: none;
      }
      * {
        scrollbar-width: none;
      }
    </style>
  </head>
  <body>
    <div id="root"><p>Building Wearworth. The first time takes about a minute.</p></div>
    <script>
      // A desktop window shows this page again in a phone-sized frame. Tablet widths get the app itself.
      if (window.innerWidth > 1100) {
        const frame = Object.assign(document.createElement('iframe'), {
          src: location.href,
          title: 'Wearworth',
        });
        document.getElementById('root').className = 'framed';
        document.getElementById('root').replaceChildren(frame);
      } else {
        const src = '/dev/index.bundle?platform=web';
        document.body.append(Object.assign(document.createElement('script'), { src }));
      }
    </script>
  </body>
</html>
