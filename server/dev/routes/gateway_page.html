<!doctype html>
<html lang="ko">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>테스트 결제 대행사</title>
    <style>
      body { max-width: 380px; margin: 0 auto; padding: 32px 20px; font: 16px/1.5 system-ui, sans-serif; }
      button { display: block; width: 100%; margin-top: 12px; padding: 16px; font: inherit; text-align: left; }
      small { display: block; color: #555; }
    </style>
  </head>
  <body>
    <h1>테스트 결제 대행사</h1>
    {% if return_url %}
    <p>등록했어요. <a href="{{ return_url }}">앱으로 돌아가기</a></p>
    <script>
      // The browser preview opens this page in a popup; a phone returns through the app's scheme.
      if (window.opener) window.close();
      else window.location.href = document.querySelector('a').href;
    </script>
    {% else %}
    <p>Fake payment gateway: choose how the new card behaves. No money moves.</p>
    <form method="post">
      {% for behavior, label in labels.items() %}
      <button name="behavior" value="{{ behavior }}">{{ label }}<small>{{ behavior }}</small></button>
      {% endfor %}
    </form>
    {% endif %}
  </body>
</html>
