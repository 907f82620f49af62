// For the server's own pages. Their links lead to other ways of signing in, so
// a box that is ticked in the form must hold for those too.
function passOnBoxes() {
  for (const box of document.querySelectorAll('[type=checkbox]')) {
    for (const link of document.querySelectorAll('main a[href^="/"]')) {
      const address = new URL(link.href);
      if (box.checked) {
        address.searchParams.set(box.name, box.value);
      } else {
        address.searchParams.delete(box.name);
      }
      link.setAttribute('href', address.pathname + address.search);
    }
  }
}

window.addEventListener('change', passOnBoxes);
window.addEventListener('pageshow', passOnBoxes);
