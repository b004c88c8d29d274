<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Your Evenlark sign-in code</title>
    <style>
      @media (prefers-color-scheme: dark) {
        .page { background: #191715 !important; }
        .card { background: #26231f !important; border-color: #38342f !important; color: #f5f1ed !important; }
        .code { background: #3d2a25 !important; }
        .brand { color: #ff8f7a !important; }
        .note { color: #b0a9a1 !important; }
      }
    </style>
  </head>
  <body class="page" style="margin: 0; background: #fcfaf7">
    <table role="presentation" width="100%" cellpadding="0" cellspacing="0">
      <tr>
        <td align="center" style="padding: 32px 16px">
          <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width: 440px">
            <tr>
              <td class="card" style="padding: 32px 28px; background: #ffffff; border: 1px solid #e8e2db; border-radius: 16px; color: #2d2a26; font: 16px/24px -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif">
                <p class="brand" style="margin: 0 0 20px; color: #bc4630; font-size: 18px; font-weight: 700">Evenlark</p>
                <h1 style="margin: 0 0 8px; font-size: 24px; line-height: 30px">Your sign-in code</h1>
                <p style="margin: 0 0 20px">Enter it in the app to sign in to sync.</p>
                <p class="code" style="margin: 0 0 20px; padding: 18px 0; background: #fdeee8; border-radius: 12px; font-size: 34px; line-height: 40px; font-weight: 700; letter-spacing: 8px; text-align: center">{{.Code}}</p>
                <p style="margin: 0 0 20px">It works once and expires in {{.Lifetime}}.</p>
                <p class="note" style="margin: 0; color: #6b655e; font-size: 14px; line-height: 20px">If you didn't ask for this code, you can ignore this email. Don't share it with anyone: we will never ask you for a code or for your recovery key.</p>
              </td>
            </tr>
          </table>
        </td>
      </tr>
    </table>
  </body>
</html>
