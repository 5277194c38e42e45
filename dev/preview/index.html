<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <title>Al Corriente preview</title>
  <link rel="icon" href="data:," />
  <style>
    body {
      margin: 0;
      font:
        14px/1.5 system-ui,
        sans-serif;
      color: #0f172a;
      background: #cbd5e1;
    }
    #root {
      display: flex;
      align-items: flex-start;
      gap: 24px;
      padding: 16px;
    }
    .phone {
      position: sticky;
      top: 16px;
      flex: none;
      width: 390px;
      height: min(844px, 100vh - 32px);
      border: 0;
      border-radius: 24px;
      background: white;
    }
    .paper {
      width: 80mm;
      height: 560px;
      border: 0;
      background: white;
    }
    aside {
      flex: none;
      width: 340px;
    }
    h2 {
      margin: 12px 0 4px;
      font-size: 15px;
    }
    p {
      margin: 2px 0;
    }
    label {
      display: flex;
      justify-content: space-between;
      margin: 2px 0;
    }
    select {
      width: 130px;
    }
  </style>
  <div id="root"></div>
  <script type="module" src="./index.tsx"></script>
</html>
