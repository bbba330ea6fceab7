<div style="background: #f4f4f8; padding: 24px; font-family: sans-serif">
  <div style="max-width: 420px; margin: auto; padding: 28px; border-radius: 20px; background: #ffffff; color: #14133a">
  <h1 style="margin: 0; font-size: 22px">{heading}</h1>
  <p style="margin: 24px 0">
    <a href="{link}" style="display: block; padding: 16px; border-radius: 18px; background: #12105c; color: #ffffff; font-weight: bold; text-align: center; text-decoration: none">{action}</a>
  </p>
  <p style="margin: 0; font-size: 13px; color: #5d5c7a">{terms}</p>
  </div>
</div>
