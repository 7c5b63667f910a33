<!doctype html>
<html lang="en-AU">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Sample Bank</title>
    <style>
      body { margin: 0; padding: 24px; background: #fff; color: #14171c; font: 16px/1.5 sans-serif; }
      header { padding-bottom: 12px; border-bottom: 2px solid; font-weight: 700; }
      h1 { font-size: 22px; }
      form { display: grid; gap: 12px; }
      button { min-height: 48px; border: 1px solid #14171c; background: #fff; color: inherit; font: inherit; }
      button[value="approve"] { background: #14171c; color: #fff; }
    </style>
  </head>
  <body>
    <header>Sample Bank</header>
    {% if charge.status == "action_required" %}
      <h1>Is this you?</h1>
      <p>Curlew wants to charge AUD {{ charge.amount }} to your debit card.</p>
      <form method="post">
        <button name="decision" value="approve">Approve payment</button>
        <button name="decision" value="fail">Fail the check</button>
      </form>
    {% else %}
      <p>Returning to Curlew</p>
      {{ charge.return_url|json_script:"return-url" }}
      <script>
        const returnUrl = JSON.parse(document.getElementById('return-url').textContent);
        if (window.parent === window) {
          location.replace(returnUrl);
        } else {
          // The preview cannot read the address of a cross-origin frame.
          window.parent.postMessage({ navigationUrl: returnUrl }, '*');
        }
      </script>
    {% endif %}
  </body>
</html>
