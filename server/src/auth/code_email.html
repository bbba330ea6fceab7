<div style="background: #f4f4f8; padding: 24px; font-family: sans-serif">
  <div
    style="max-width: 420px; margin: auto; padding: 28px; border-radius: 20px; background: #ffffff; color: #14133a"
  >
    <h1 style="margin: 0; font-size: 22px">Kaha</h1>
    <p style="font-size: 15px; line-height: 22px">{instruction}</p>
    <p
      style="padding: 20px; border-radius: 18px; background: #12105c; color: #c7ff70; font-size: 34px; font-weight: bold; letter-spacing: 8px; text-align: center"
    >
      {code}
    </p>
    <p style="margin: 0; font-size: 13px; color: #5d5c7a">{notice}</p>
  </div>
</div>
