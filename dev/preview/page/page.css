:root {
  color-scheme: light dark;
}

body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    13px/18px Pretendard-Regular,
    sans-serif;
  -webkit-font-smoothing: antialiased;
}

h1,
h2,
h3,
p {
  margin: 0;
}

h1,
h2,
h3,
strong,
time {
  font-family: Pretendard-Bold, sans-serif;
  font-weight: normal;
}

h1 {
  color: var(--primary);
  font-size: 24px;
  line-height: 30px;
}

p,
small {
  color: var(--textSecondary);
}

.page {
  display: flex;
  align-items: flex-start;
  justify-content: center;
  gap: 40px;
  padding: 20px;
}

aside {
  display: grid;
  flex: 0 1 700px;
  grid-template-columns: repeat(auto-fit, minmax(310px, 1fr));
  gap: 12px;
}

header {
  grid-column: 1 / -1;
}

.column {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

.phone {
  position: sticky;
  top: 20px;
  flex: none;
  height: clamp(560px, 100vh - 60px, 844px);
  overflow: hidden;
  border: 10px solid #111318;
  border-radius: 52px;
  background: var(--card);
  box-shadow:
    0 0 0 2px #4a515e,
    0 24px 48px rgb(14 16 20 / 22%);
}

.phone iframe {
  display: block;
  height: 100%;
  border: 0;
}

.status-bar,
.camera,
.home-indicator {
  position: absolute;
  pointer-events: none;
}

/* White in difference mode contrasts with either theme of the app. */
.status-bar,
.home-indicator {
  color: white;
  mix-blend-mode: difference;
}

.status-bar {
  inset: 0 28px auto 36px;
  display: flex;
  justify-content: space-between;
  height: 48px;
  font:
    15px Pretendard-SemiBold,
    sans-serif;
}

.status-bar span {
  display: flex;
  align-items: center;
  gap: 6px;
}

.camera {
  inset: 10px 36% auto;
  height: 28px;
  border-radius: 14px;
  background: #000;
}

.home-indicator {
  inset: auto 33% 8px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}
