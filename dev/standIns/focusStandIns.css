.system-overlay {
  --surface: light-dark(#fff, #2c2c2e);
  --background: light-dark(#f2f2f7, #1c1c1e);
  --fill: light-dark(#e3e3e8, #3a3a3c);
  --muted: light-dark(#5f5f66, #b4b4ba);
  --tint: light-dark(#0a60d0, #6cb2ff);

  position: fixed;
  inset: 0;
  z-index: 1;
  display: flex;
  background: #0008;
  color: light-dark(#111, #fff);
  color-scheme: light dark;
  font:
    15px/1.5 Sora-Regular,
    IBMPlexSansArabic-Regular;

  &.light {
    color-scheme: light;
  }

  &.dark {
    color-scheme: dark;
  }

  h2 {
    margin: 0;
    font:
      16px/1.4 Sora-SemiBold,
      IBMPlexSansArabic-SemiBold;
    text-align: center;
  }

  p {
    color: var(--muted);
    font-size: 13px;
    text-align: center;
  }

  button {
    min-width: 64px;
    min-height: 44px;
    border: 0;
    border-radius: 22px;
    background: none;
    color: var(--tint);
    font: inherit;
    cursor: pointer;
  }
}

.access-prompt {
  display: grid;
  grid-template-columns: 1fr 1fr;
  column-gap: 8px;
  width: 250px;
  margin: auto;
  padding: 20px 16px 16px;
  border-radius: 24px;
  background: var(--background);

  h2,
  p {
    grid-column: span 2;
  }

  button {
    background: var(--surface);
  }
}

.app-picker {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 12px;
  min-width: 0;
  margin-top: 56px;
  padding: 8px 16px 32px;
  border-radius: 24px 24px 0 0;
  background: var(--background);

  [type='search'] {
    flex: none;
    height: 44px;
    padding: 0 16px;
    border: 0;
    border-radius: 12px;
    background: var(--fill);
    font: inherit;

    &::placeholder {
      color: var(--muted);
    }
  }
}

.app-picker-bar {
  display: flex;
  align-items: center;
  justify-content: space-between;
}

.app-picker-list {
  overflow-y: auto;
  padding: 0 16px;
  border-radius: 16px;
  background: var(--surface);

  label {
    display: flex;
    align-items: center;
    gap: 12px;
    min-height: 56px;
    cursor: pointer;
  }

  label + label {
    border-top: 1px solid var(--fill);
  }

  input {
    width: 20px;
    height: 20px;
    margin-inline-start: auto;
    accent-color: var(--tint);
  }
}

.app-icon {
  display: grid;
  place-items: center;
  width: 36px;
  height: 36px;
  border-radius: 9px;
}

.focus-panel button {
  margin-inline-end: 4px;
}

.shield-preview {
  margin-top: 4px;
  padding: 12px;
  border-radius: 14px;
  background: #135a33;
  color: #fff;
  font-family: Sora-Regular, IBMPlexSansArabic-Regular;
  text-align: center;

  h3 {
    margin: 0;
    font:
      14px Sora-SemiBold,
      IBMPlexSansArabic-SemiBold;
  }
}
