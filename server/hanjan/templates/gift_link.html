<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <meta name="theme-color" content="#35447a" />
    <meta property="og:site_name" content="Hanjan" />
    <meta property="og:title" content="{{ text.title }}" />
    <meta property="og:description" content="{{ text.instruction }}" />
    <link rel="icon" href="data:," />
    <title>{{ text.title }}</title>
    <style>
      * { box-sizing: border-box; margin: 0; }
      body {
        display: grid; place-items: center; min-height: 100dvh; padding: 32px 24px;
        background: linear-gradient(160deg, #35447a, #161e4c); color: #fff;
        font: 500 15px/22px Pretendard, system-ui, sans-serif; text-align: center; word-break: keep-all;
        text-wrap: balance;
      }
      main { display: grid; gap: 16px; width: 100%; max-width: 340px; }
      .overline { color: #fddfa1; font-size: 11px; font-weight: 700; letter-spacing: 1.4px; }
      h1 { font-size: 26px; font-weight: 800; line-height: 34px; letter-spacing: -0.5px; }
      svg { width: 100%; margin: 8px 0; }
      a {
        padding: 17px; border-radius: 16px; background: #c4400f; color: #fff;
        font-size: 16px; font-weight: 700; text-decoration: none;
      }
      a:active { background: #aa3600; }
      small { color: #d8e2fe; font-size: 13px; line-height: 18px; }
    </style>
  </head>
  <body>
    <main>
      <p class="overline" lang="en">A GIFT FOR YOU</p>
      <h1>{{ text.title }}</h1>
      <svg viewBox="0 0 340 236" aria-hidden="true">
        <linearGradient id="card" x2="1" y2="1">
          <stop stop-color="#ee6a2a" />
          <stop offset="1" stop-color="#b8380b" />
        </linearGradient>
        <rect x="20" y="24" width="300" height="189" rx="20" fill="#f4be4f" transform="rotate(5 170 118)" />
        <g transform="rotate(-4 170 118)">
          <rect x="20" y="24" width="300" height="189" rx="20" fill="url(#card)" />
          <path d="M244 24h20v189h-20z" fill="#fddfa1" />
          <path
            d="M254 100c-30-44-62-14-38 0 10 5 26 2 38 0 30-44 62-14 38 0-10 5-26 2-38 0l-28 40m28-40 28 40"
            fill="none" stroke="#fff9eb" stroke-width="9" stroke-linecap="round" stroke-linejoin="round"
          />
          <g transform="translate(112 120)">
            <path d="M-7-35C-9-46 0-53 12-52 13-41 5-33-7-35Z" fill="#fddfa1" />
            <rect x="-35" y="-28" width="70" height="11" rx="5.5" fill="#fff" />
            <circle cy="20" r="25.5" fill="none" stroke="#fff" stroke-width="10.5" />
            <path d="M-15.5 19C-9 13.5-4 17 0 19.5S10 23.5 15.5 18.5A15.5 15.5 0 1 1-15.5 19Z" fill="#fddfa1" />
          </g>
        </g>
      </svg>
      <p>{{ text.instruction }}</p>
      <a href="{{ app_url }}">{{ text.action }}</a>
      <small>{{ text.install_hint }}</small>
    </main>
  </body>
</html>
