<!doctype html>
<html lang="{{ language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{ texts.title }} · Daystone</title>
  <style>
    :root {
      color-scheme: light dark;
      --background: #f5efe1; --surface: #fffbf1; --border: #d5c9ae; --text: #211b14;
      --muted: #62594a; --primary: #0f7560; --error: #b5351c; --on-button: #fffbf1;
    }
    @media (prefers-color-scheme: dark) {
      :root {
        --background: #0d1413; --surface: #16211f; --border: #31433f; --text: #f2ead7;
        --muted: #a5b1a6; --primary: #47c2a0; --error: #f0745a; --on-button: #0d1413;
      }
    }
    * { box-sizing: border-box; }
    body {
      max-width: 30rem; margin: 0 auto; padding: 2rem 1rem; background: var(--background);
      color: var(--text); font: 1rem/1.5 system-ui, sans-serif; overflow-wrap: anywhere;
    }
    header, h1 { font-family: Georgia, serif; font-weight: 700; }
    header { display: flex; gap: 0.6rem; align-items: center; justify-content: center; font-size: 1.4rem; }
    main { margin-top: 1.5rem; padding: 1.5rem; border: 1px solid var(--border); border-radius: 1rem; background: var(--surface); }
    h1 { margin: 0; font-size: 1.5rem; line-height: 1.2; }
    label { display: block; margin: 1.25rem 0 0.4rem; font-weight: 600; }
    input, button { width: 100%; min-height: 3rem; padding: 0.5rem 0.9rem; border-radius: 0.7rem; font: inherit; }
    input { border: 1.5px solid var(--muted); background: var(--background); color: inherit; }
    input[aria-invalid] { border-color: var(--error); }
    #code { font-size: 1.5rem; letter-spacing: 0.3em; text-align: center; }
    button { margin-top: 1rem; border: 0; background: var(--primary); color: var(--on-button); font-weight: 700; cursor: pointer; }
    button:active { transform: translateY(2px); }
    button.destructive { background: var(--error); }
    button.secondary { margin-top: 0.5rem; background: none; color: var(--primary); }
    :focus-visible { outline: 2px solid var(--primary); outline-offset: 2px; }
    #error { margin: 0.4rem 0 0; color: var(--error); font-weight: 600; }
    .note { margin: 1rem 0 0; color: var(--muted); font-size: 0.9rem; }
  </style>
</head>
<body>
  {% set error_attributes %}{% if error_text %}aria-invalid="true" aria-describedby="error"{% endif %}{% endset %}
  {% set error_message %}{% if error_text %}<p id="error" role="alert">{{ error_text }}</p>{% endif %}{% endset %}
  <header>
    <svg width="36" height="36" viewBox="0 0 36 36" aria-hidden="true">
      <circle cx="18" cy="18" r="14" fill="none" stroke="#d39b2a" stroke-width="6" pathLength="80" stroke-dasharray="3 1"/>
      <circle cx="18" cy="18" r="6" fill="#d39b2a"/>
    </svg>
    Daystone
  </header>
  <main>
    {% if step == "email" %}
      <h1>{{ texts.title }}</h1>
      <p>{{ texts.introduction }}</p>
      <form method="post">
        <label for="email">{{ texts.emailLabel }}</label>
        <input id="email" name="email" type="email" autocomplete="email" required value="{{ email }}" {{ error_attributes }}>
        {{ error_message }}
        <button>{{ texts.sendCode }}</button>
      </form>
      <p class="note">{{ texts.hiddenAddressNote }}</p>
    {% elif step == "code" %}
      <h1>{{ texts.codeTitle }}</h1>
      <p>{{ texts.codeSent.format(email=email) }}</p>
      <form method="post">
        <input type="hidden" name="email" value="{{ email }}">
        <label for="code">{{ texts.codeLabel }}</label>
        <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required {{ error_attributes }}>
        {{ error_message }}
        <button class="destructive">{{ texts.deleteAccount }}</button>
      </form>
      <form method="post">
        <input type="hidden" name="email" value="{{ email }}">
        <button class="secondary">{{ texts.resendCode }}</button>
      </form>
      <p class="note">{{ texts.passNote }}</p>
    {% elif step == "deleted" %}
      <h1>{{ texts.deletedTitle }}</h1>
      <p>{{ texts.deleted }}</p>
      <p class="note">{{ texts.passNote }}</p>
    {% else %}
      <h1>{{ texts.noAccountTitle }}</h1>
      <p>{{ texts.noAccount }}</p>
      <p class="note">{{ texts.hiddenAddressNote }}</p>
    {% endif %}
  </main>
</body>
</html>
