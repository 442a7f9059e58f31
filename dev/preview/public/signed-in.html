<!doctype html>
<title>Signed in</title>
<script>
  // The preview's redirect URI. SignInFrame receives this message.
  parent.postMessage({ redirectUrl: location.href }, location.origin);
</script>
