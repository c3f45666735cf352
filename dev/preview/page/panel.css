.panel {
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 14px 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
}

.panel h2 {
  font-size: 14px;
}

.panel time {
  font-size: 20px;
  line-height: 26px;
  font-variant-numeric: tabular-nums;
}

.panel [role='alert'] {
  color: var(--danger);
  overflow-wrap: anywhere;
}

a {
  color: var(--primary);
}

button,
input,
select {
  box-sizing: border-box;
  min-width: 0;
  min-height: 32px;
  padding: 0 10px;
  border: 1px solid transparent;
  border-radius: 8px;
  background: var(--control);
  color: inherit;
  font: inherit;
}

button {
  font-family: Pretendard-SemiBold, sans-serif;
}

button:enabled,
summary {
  cursor: pointer;
}

button:enabled:hover {
  border-color: var(--borderStrong);
}

button:active,
button:disabled {
  opacity: 0.6;
}

input,
select {
  width: 100%;
  border-color: var(--borderStrong);
  background: var(--card);
}

form,
.buttons {
  display: flex;
  gap: 6px;
}

form button {
  flex: none;
}

.buttons {
  flex-wrap: wrap;
}

.buttons button {
  flex: auto;
}

.field {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  white-space: nowrap;
}

.segments {
  display: grid;
  grid-auto-columns: 1fr;
  grid-auto-flow: column;
  min-width: 186px;
  padding: 2px;
  border-radius: 10px;
  background: var(--control);
}

.segments button {
  min-height: 28px;
  padding: 0 4px;
  color: var(--textSecondary);
}

.segments [aria-checked='true'] {
  border-color: var(--border);
  background: var(--controlSelected);
  color: var(--primary);
}

.item {
  display: flex;
  flex-direction: column;
  padding: 8px 12px;
  border-radius: 12px;
  background: var(--control);
  font-family: inherit;
  text-align: left;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

.widget {
  display: flex;
  flex-direction: column;
  gap: 6px;
  padding: 12px;
  border-radius: 22px;
  box-shadow:
    0 0 0 1px var(--border),
    0 4px 16px rgb(14 16 20 / 10%);
}

.widget h3 {
  padding: 0 4px;
  color: var(--primary);
  font-size: 13px;
}

.widget.tickets .item {
  background: var(--primaryFill);
  color: var(--onFill);
}
