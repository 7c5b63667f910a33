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

.alternative {
  margin-top: 12px;
  text-align: center;
}
