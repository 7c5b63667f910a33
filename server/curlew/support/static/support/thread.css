.thread {
  display: grid;
  gap: 12px;
  clear: both;
  max-width: 760px;
}

.thread-dispute {
  display: flex;
  justify-content: space-between;
  gap: 12px;
  padding: 14px 16px;
  border-radius: var(--card-radius);
  background: var(--surface);
}

.thread-dispute span {
  color: var(--text-muted);
}

.thread-message {
  justify-self: start;
  box-sizing: border-box;
  max-width: 85%;
  padding: 12px 16px;
  border-radius: var(--card-radius);
  background: var(--surface);
  overflow-wrap: anywhere;
}

.thread-message.operator {
  justify-self: end;
  background: color-mix(in srgb, var(--accent) 14%, transparent);
}

.thread-message.system {
  justify-self: end;
  border: 1px solid var(--border);
  background: none;
}

.thread-message header {
  color: var(--text-muted);
  font-size: 13px;
}

.thread-message strong {
  margin-right: 8px;
  color: var(--text);
}

.thread-message p {
  margin: 6px 0 0;
  font-size: 15px;
  line-height: 1.4;
}

.thread-attachment {
  display: inline-grid;
  gap: 4px;
  margin: 8px 12px 0 0;
  vertical-align: bottom;
}

.thread-attachment img {
  max-width: 240px;
  max-height: 240px;
  border-radius: var(--control-radius);
}

.thread-response,
.thread-response textarea {
  width: 100%;
}
