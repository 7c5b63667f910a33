.share {
  margin-top: 20px;
  padding: 12px 20px 20px;
  border-radius: 20px;
  background: var(--surface);
  overflow-wrap: anywhere;
  text-align: center;
}

.share-amount {
  font-size: clamp(28px, 10vw, 40px);
  font-weight: 700;
  letter-spacing: -0.02em;
}

.download {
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

.download:active {
  filter: brightness(0.88);
}

.alternative {
  margin-top: 12px;
  text-align: center;
}
