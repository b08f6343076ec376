<!doctype html>
<title>Returning to Hanjan</title>
<script>
  new BroadcastChannel('authSession').postMessage(location.href);
  window.close();
</script>
