<!doctype html>
<html lang="es-MX">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Al Corriente</title>
  <link rel="icon" href="data:," />
  <link rel="stylesheet" href="./phone.css" />
  <div id="root"></div>
  <script type="module" src="./phone.tsx"></script>
</html>
