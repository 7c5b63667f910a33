:root {
  --frozen-card: linear-gradient(135deg, #2b3240, #4d5870 60%, #76839e);
}

input {
  font-family: ui-monospace, Menlo, Consolas, monospace;
  font-size: clamp(16px, 4.9vw, 20px);
  text-transform: uppercase;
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
