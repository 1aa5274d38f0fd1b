{%- macro write_result(name, symbol) -%}
<div id="{{ name }}" class="result" hidden>
  <span aria-hidden="true">{{ symbol }}</span>
  <div>
    <strong>{{ labels.get_text(&format!("check-{}", name)) }}</strong>
    <p>{{ labels.get_text(&format!("check-{}.detail", name)) }}</p>
  </div>
</div>
{%- endmacro -%}
<!doctype html>
<html lang="{{ labels.get_language_tag() }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <title>{{ labels.get_text("check-title") }} · Pinproof</title>
    <style nonce="{{ nonce }}">{% include "verification/page.css" %}</style>
  </head>
  <body>
    <header>
      <p class="brand">
        <svg width="28" height="28" viewBox="0 0 24 24" aria-hidden="true">
          <path fill="#ffffff" d="M12 1a9 9 0 0 0-9 9c0 6.5 9 13 9 13s9-6.5 9-13a9 9 0 0 0-9-9z"/>
          <path fill="none" stroke="#7c3aed" stroke-width="2" stroke-linecap="round" stroke-linejoin="round" d="m8 10 3 3 5-5.5"/>
        </svg>
        Pinproof
      </p>
      <h1>{{ labels.get_text("check-title") }}</h1>
      <p>{{ labels.get_text("check-introduction") }}</p>
    </header>
    <main>
      {%- if let Some(report) = report %}
      <dl class="card">
        <dt>{{ labels.get_text("check-issuer") }}</dt>
        <dd><bdi>{{ report.issuer_name }}</bdi></dd>
        <dt>{{ labels.get_text("issued") }}</dt>
        <dd>{{ labels.format_zoned_date_time(report.issued_at.clone()) }}</dd>
        <dt>{{ labels.get_text("check-hash") }}</dt>
        <dd><code id="expected-hash">{{ report.sha256 }}</code></dd>
      </dl>
      <section class="card">
        <div role="status">
          <p id="file-name" hidden></p>
          <p id="running" class="result" hidden>{{ labels.get_text("check-running") }}</p>
          {{ write_result("match", "✓") }}
          {{ write_result("mismatch", "✕") }}
          {{ write_result("failed", "!") }}
        </div>
        <input id="file" type="file">
        <label for="file">{{ labels.get_text("check-choose") }}</label>
        <small>{{ labels.get_text("check-privacy") }}</small>
      </section>
      <small>{{ labels.get_text("check-limits") }}</small>
      <script nonce="{{ nonce }}" type="module">{% include "verification/page.js" %}</script>
      {%- else %}
      <section class="card">
        <h2>{{ labels.get_text("check-unknown") }}</h2>
        <p>{{ labels.get_text("check-unknown.detail") }}</p>
      </section>
      {%- endif %}
    </main>
  </body>
</html>
