.message {
  display: flex;
  flex-direction: column;
  justify-content: center;
  max-width: 24rem;
  padding-top: 40px;
  text-align: center;
}
.message h1 {
  text-wrap: balance;
}
.message > p:not(.caption) {
  margin-top: 12px;
  color: var(--quiet);
  font-size: 1.0625rem;
}
.emblem {
  display: grid;
  place-items: center;
  width: 64px;
  height: 64px;
  margin: 0 auto 20px;
  border-radius: 50%;
  background: var(--well);
  font-size: 24px;
}
.field-label {
  display: block;
  margin: 24px 0 8px;
  font-weight: 600;
}
.field.code {
  font-size: 1.75rem;
  font-weight: 600;
  font-variant-numeric: tabular-nums;
  letter-spacing: 0.16em;
  text-align: center;
}
