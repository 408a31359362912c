<!doctype html>
<title>The browser’s call service</title>
<script type="module" src="./main.js"></script>
