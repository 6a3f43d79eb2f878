<!doctype html>
<html lang="ko">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <link rel="stylesheet" href="/fonts/pretendard-1.3.9/pretendardvariable-dynamic-subset.css" />
    <style>
      html,
      body {
        height: 100%;
        overflow: hidden;
        background: #e9faf8;
      }
      #root {
        display: flex;
        height: 100%;
        max-width: 430px;
        margin: 0 auto;
        background: #96d2d3;
      }
    </style>
  </head>
  <body>
    <noscript>이 앱을 쓰려면 자바스크립트를 켜 주세요.</noscript>
    <div id="root"></div>
  </body>
</html>
