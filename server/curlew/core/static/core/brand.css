/* Curlew's type and colours, for every page that the server renders. */

@font-face {
  font-family: Inter;
  font-weight: 400;
  src: url('../core/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: Inter;
  font-weight: 600;
  src: url('../core/fonts/Inter-SemiBold.ttf');
}

:root {
  color-scheme: dark;

  --background: #1a1a1a;
  --surface: #2a2a2a;
  --surface-raised: #3a3a3a;
  --border: #444444;
  --text: #ffffff;
  --text-muted: #a6a6a6;
  --accent: #81b0ff;
  --accent-tint: #1a2332;
  --on-accent: #10203d;
  --success: #66d98a;
  --warning: #ffa733;
  --danger: #ff8080;
}
