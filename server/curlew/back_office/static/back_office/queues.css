.title-row,
.title-row form {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  gap: 8px;
}

.title-row {
  justify-content: space-between;
}

.title-row input[type='text'] {
  width: 300px;
}

#content h2 {
  margin: 24px 0 12px;
  font-size: 18px;
}

.queue-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(300px, 1fr));
  gap: 12px;
}

.queue {
  display: grid;
  align-content: start;
  gap: 4px;
  padding: 20px;
  border-radius: var(--card-radius);
  background: var(--surface);
}

.queue:hover {
  background: var(--surface-raised);
}

.queue strong {
  color: var(--text);
  font-size: 16px;
}

.queue-count {
  font-size: 32px;
  font-weight: 600;
}

.queue-count,
.queue-description {
  color: var(--text-muted);
}

.has-open-items .queue-count {
  color: var(--warning);
}
