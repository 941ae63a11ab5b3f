/* A desktop window shows the app at the size of a phone; a smaller one is filled. */
@media (min-width: 900px) and (min-height: 600px) {
  html body {
    display: grid;
    place-items: center;
    background: #15181d;
  }
  body #root {
    width: 390px;
    height: min(844px, 100vh - 32px);
    border-radius: 16px;
    box-shadow: 0 0 0 8px black, 0 0 0 9px #3a404a;
    contain: paint;
  }
}

#sound-hint {
  position: fixed;
  top: 8px;
  left: 8px;
  margin: 0;
  padding: 8px 12px;
  background: black;
  color: #ccc;
  font: 14px Inter-SemiBold;
  pointer-events: none;
}

/* Vite compiles the app during the first page load. React then replaces this element. */
#loading-hint {
  margin: auto;
  color: #888;
  font: 16px sans-serif;
}
