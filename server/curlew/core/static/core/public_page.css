@import url('../core/brand.css');

:root {
  --background-glow: #1c2b4b;
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

html {
  background: linear-gradient(var(--background-glow), var(--background) 340px)
    no-repeat var(--background);
}

body {
  display: flex;
  flex-direction: column;
  gap: 28px;
  max-width: 460px;
  min-height: 100vh;
  margin: 0 auto;
  padding: 24px 20px;
  color: var(--text);
  font:
    400 16px/1.5 Inter,
    system-ui,
    sans-serif;
}

h1 {
  font-size: 28px;
  font-weight: 700;
  letter-spacing: -0.02em;
  line-height: 1.2;
}

h2 {
  margin-top: 28px;
  font-size: 18px;
  font-weight: 600;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  font-size: 20px;
  font-weight: 700;
  letter-spacing: -0.02em;
}

.summary {
  margin-top: 8px;
  color: var(--text-muted);
}

.caption {
  color: var(--text-muted);
  font-size: 13px;
}

form {
  display: grid;
  gap: 8px;
  margin: 24px 0 28px;
}

label {
  font-size: 14px;
  font-weight: 500;
}

label:not(:first-child) {
  margin-top: 8px;
}

input,
button {
  width: 100%;
  min-height: 54px;
  border-radius: 12px;
  font: inherit;
}

input {
  padding: 0 14px;
  border: 1px solid var(--border);
  background: var(--surface);
  color: inherit;
}

input::placeholder {
  color: var(--text-muted);
}

input[aria-invalid] {
  border-color: var(--danger);
}

.error {
  color: var(--danger);
  font-size: 14px;
}

button {
  margin-top: 12px;
  border: 0;
  background: var(--accent);
  color: var(--on-accent);
  font-weight: 600;
  cursor: pointer;
}

button:hover {
  filter: brightness(1.08);
}

button:active {
  filter: brightness(0.88);
}

.link-button {
  display: grid;
  place-items: center;
  min-height: 54px;
  margin-top: 20px;
  border-radius: 12px;
  background: var(--accent);
  color: var(--on-accent);
  font-weight: 600;
  text-decoration: none;
}

.link-button:active {
  filter: brightness(0.88);
}

.link-button-secondary {
  border: 1px solid var(--border);
  background: var(--surface);
  color: var(--text);
}

.list {
  display: grid;
  gap: 16px;
  margin-top: 12px;
  padding: 16px;
  border-radius: 20px;
  background: var(--surface);
  list-style: none;
}

.list li {
  display: flex;
  align-items: center;
  gap: 12px;
}

.list strong {
  font-weight: 500;
}

.badge {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 50%;
  background: color-mix(in srgb, currentcolor 14%, transparent);
  color: var(--accent);
  font-weight: 600;
}

.badge-warning {
  color: var(--warning);
}

.badge-success {
  color: var(--success);
}

.icon {
  width: 20px;
  height: 20px;
  fill: none;
  stroke: currentcolor;
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 2;
}

footer {
  margin-top: auto;
  text-align: center;
}

footer a {
  display: inline-block;
  padding: 12px 8px;
  color: var(--accent);
  font-size: 14px;
  font-weight: 500;
  text-decoration: none;
}

footer a:hover,
footer a:active {
  text-decoration: underline;
}
