<!doctype html>
<html lang="{{ language }}">
<body style="margin: 0; padding: 24px 16px; background: #f5efe1; color: #211b14; font: 16px/1.5 sans-serif; text-align: center">
  <div style="max-width: 400px; margin: 0 auto; padding: 24px; border: 1px solid #d5c9ae; border-radius: 16px; background: #fffbf1">
    <p style="margin: 0; color: #8c5e12; font: bold 24px Georgia, serif">Daystone</p>
    <p>{{ texts.instruction }}</p>
    <p style="padding: 12px; border-radius: 12px; background: #eae1cc; font-size: 32px; font-weight: bold; letter-spacing: 6px">{{ code }}</p>
    <p style="margin: 0; color: #62594a; font-size: 14px">{{ texts.footer }}</p>
  </div>
</body>
</html>
