:root {
  --frozen-card: linear-gradient(135deg, #2b3240, #4d5870 60%, #76839e);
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
  font-family: ui-monospace, Menlo, Consolas, monospace;
  font-size: clamp(16px, 4.9vw, 20px);
  text-transform: uppercase;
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

.frozen-card {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 8px;
  aspect-ratio: 2;
  margin-bottom: 24px;
  border-radius: 20px;
  background: var(--frozen-card);
  font-size: 18px;
  font-weight: 600;
}

.frozen-card .icon {
  width: 48px;
  height: 48px;
  stroke-width: 1.5;
}
