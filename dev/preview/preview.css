html,
body,
#app {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
}

#app {
  display: flex;
}

#app * {
  scrollbar-width: none;
}

.sidebar {
  display: none;
}

.date-time-picker {
  padding: 16px;
  border: 1px solid #7c8d82;
  border-radius: 14px;
  font: 20px Sora-Regular;
}

.date-time-picker.dark {
  color-scheme: dark;
}

@media (min-width: 900px) {
  html {
    display: grid;
    place-items: center;
    background: #d8e1d7;
  }

  /* The transform makes the body the containing block of modals, which are fixed children of it. */
  body {
    width: 390px;
    height: min(844px, 100vh);
    overflow: visible;
    transform: translateZ(0);
    box-shadow: 0 16px 48px #14261c33;
  }

  .sidebar {
    display: block;
    position: absolute;
    top: 0;
    width: 230px;
    height: 100%;
    overflow-y: auto;
    color: #14261c;
    font: 13px/1.9 Sora-Regular;
  }

  .sidebar.scenarios {
    right: calc(100% + 20px);
  }

  .sidebar.stand-ins {
    left: calc(100% + 20px);
  }

  .sidebar h2 {
    margin: 12px 0 4px;
    font: 15px Sora-SemiBold;
  }

  .sidebar a {
    display: block;
    color: #135a33;
    text-decoration: none;
  }

  .sidebar a[aria-current='true'] {
    font-family: Sora-SemiBold;
  }
}
