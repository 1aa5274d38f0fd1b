<!doctype html>
<html lang="{{ translator.language.to_identifier() }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <title>{{ translator.translate("title") }}</title>
    <style nonce="{{ nonce }}">
      body { margin: 0; padding: 15vh 20px 20px; background: #f9fafb; color: #1f2937; font: 1rem/1.5 system-ui, sans-serif; }
      main { max-width: 24rem; margin: 0 auto; text-align: center; }
      h1 { margin: 16px 0 8px; font-size: 1.5rem; line-height: 1.25; }
      a { display: block; margin: 24px 0; padding: 16px; background: #7c3aed; border-radius: 12px; color: #ffffff; font-weight: 600; text-decoration: none; }
      a:active { background: #6d28d9; }
      small { color: #6b7280; font-size: 0.875rem; }
    </style>
  </head>
  <body>
    <main>
      <svg width="64" height="64" viewBox="0 0 24 24" aria-hidden="true">
        <path fill="#7c3aed" d="M12 1a9 9 0 0 0-9 9c0 6.5 9 13 9 13s9-6.5 9-13a9 9 0 0 0-9-9z"/>
        <path fill="none" stroke="#ffffff" stroke-width="2" stroke-linecap="round" stroke-linejoin="round" d="m8 10 3 3 5-5.5"/>
      </svg>
      <h1>{{ translator.translate("title") }}</h1>
      <p>{{ translator.translate("introduction") }}</p>
      <a href="{{ app_url }}">{{ translator.translate("button") }}</a>
      <small>{{ translator.translate("footer") }}</small>
    </main>
    <script nonce="{{ nonce }}">
      document.querySelector('a').href += '?' + new URLSearchParams(location.hash.slice(1));
    </script>
  </body>
</html>
