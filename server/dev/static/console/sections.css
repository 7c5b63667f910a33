body {
  display: grid;
  gap: 20px 16px;
  max-width: 1360px;
  margin: 0 auto;
  padding: 20px 20px 88px;

  @media (width >= 1000px) {
    grid-template-columns: 1fr 372px;
  }
}

header {
  grid-column: 1 / -1;
}

.panel {
  display: grid;
  align-content: start;
  gap: 16px;
  padding: 20px;
  border-radius: 20px;
  background: var(--surface);
}

.tile {
  display: grid;
  gap: 12px;
  padding: 12px;
  border-radius: 16px;
  background: var(--background);
}

.toast {
  position: fixed;
  z-index: 1;
  inset: auto 20px 24px;
  width: fit-content;
  margin: 0 auto;
  padding: 12px 20px;
  border-radius: 24px;
  background: var(--success);
  box-shadow: 0 8px 32px var(--background);
  color: var(--background);
  font-weight: 600;
  pointer-events: none;

  &.error {
    background: var(--danger);
  }
}

.payment-card {
  display: grid;
  align-content: space-between;
  width: 176px;
  height: 108px;
  margin: 4px;
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--virtual-card);
  color: inherit;
  font-size: 13px;
  text-decoration: none;

  strong {
    font-size: 16px;
    letter-spacing: 0.08em;
  }

  &.physical {
    background: var(--physical-card);
  }

  &:is(.frozen, .cancelled) {
    filter: grayscale(1);
  }

  &[aria-current] {
    box-shadow:
      0 0 0 2px var(--surface),
      0 0 0 4px var(--accent);
  }
}

.balances {
  margin-left: auto;
  display: grid;
  gap: 4px;
  font-size: 18px;
  font-variant-numeric: tabular-nums;
  font-weight: 600;
  text-align: right;

  .badge {
    vertical-align: 2px;
  }
}

.merchant-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(276px, 100%), 1fr));
  gap: 8px;
}

.purchase .amount-field {
  flex: none;
}

.optional-fields {
  flex-basis: 100%;

  div {
    display: grid;
    grid-template-columns: repeat(auto-fill, minmax(min(200px, 100%), 1fr));
    align-items: end;
    gap: 8px;
    margin-top: 8px;
  }
}

.country {
  display: grid;
  place-items: center;
  width: 40px;
  height: 40px;
  margin-right: 4px;
  border-radius: 50%;
  background: color-mix(in srgb, currentColor 14%, transparent);
  color: var(--accent);
  font-size: 13px;
  font-weight: 600;
}

.inbox {
  max-height: 340px;
  overflow-y: auto;

  li {
    display: grid;
    justify-items: start;
    gap: 4px;
  }
}

.one-time-code {
  font-size: 28px;
  font-variant-numeric: tabular-nums;
  font-weight: 600;
  letter-spacing: 0.12em;
  line-height: 1.2;
}
