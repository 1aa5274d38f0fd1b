<!doctype html>
<html lang="{{ content.translator.language.to_identifier() }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{ content.translator.translate("subject") }}</title>
  </head>
  {#- Styles are inline because many mail clients drop style elements. #}
  <body style="margin: 0; padding: 24px 16px; background: #f9fafb; color: #1f2937; font: 16px/24px -apple-system, 'Segoe UI', Roboto, Arial, sans-serif">
    <div style="max-width: 440px; margin: 0 auto; padding: 28px 24px; background: #ffffff; border: 1px solid #e5e7eb; border-radius: 12px">
      <p style="margin: 0 0 20px; color: #7c3aed; font-size: 20px; font-weight: 700">Pinproof</p>
      <h1 style="margin: 0 0 12px; font-size: 22px; line-height: 28px">{{ content.translator.translate("subject") }}</h1>
      <p style="margin: 0 0 16px">{{ content.translator.translate("introduction") }}</p>
      <p style="margin: 0 0 20px; padding: 16px; background: #f5f3ff; border-radius: 8px; color: #6d28d9; font: 700 26px/32px Menlo, Consolas, monospace; letter-spacing: 2px; text-align: center">{{ content.code }}</p>
      <p style="margin: 0 0 16px">{{ content.translator.translate("link-introduction") }}</p>
      <a href="{{ content.link }}" style="display: block; padding: 16px; background: #7c3aed; border-radius: 12px; color: #ffffff; font-weight: 600; text-align: center; text-decoration: none">{{ content.translator.translate("button") }}</a>
      <p style="margin: 24px 0 0; color: #6b7280; font-size: 14px; line-height: 20px">{{ content.translator.translate("footer") }}</p>
    </div>
  </body>
</html>
