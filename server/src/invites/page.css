body {
  display: grid;
  place-items: center;
  min-height: 100vh;
  margin: 0;
  background: #12105c;
  color: #ffffff;
  font: 16px/1.5 system-ui, sans-serif;
}
main {
  max-width: 400px;
  padding: 24px;
}
h1 {
  margin: 32px 0 12px;
  font-size: 28px;
  line-height: 1.25;
  overflow-wrap: anywhere;
}
p {
  color: #bdbce6;
}
header {
  font-size: 24px;
  font-weight: 700;
}
header span,
a {
  border-radius: 18px;
  background: #c7ff70;
  color: #12105c;
  font-weight: 700;
  text-align: center;
}
header span {
  display: inline-block;
  width: 52px;
  margin-right: 12px;
  line-height: 52px;
}
a {
  display: block;
  margin-top: 28px;
  padding: 14px;
  text-decoration: none;
}
