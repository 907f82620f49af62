// For the server's own forms. A second tap would cancel the first request's
// answer, and be told that the link it had just used has expired.
let sentAt = -Infinity;

document.addEventListener('submit', event => {
  if (event.timeStamp - sentAt < 10_000) {
    event.preventDefault();
  } else {
    sentAt = event.timeStamp;
  }
});
