// A covered screen gets `display: none`. Its rows then measure nothing, so all of them fit in view and are drawn.
// Such a screen is made invisible instead, which keeps each row's size and the list's place.
const sheet = document.createElement('style');
sheet.textContent = `[style*="display: none"]:has([data-list]) {
  display: flex !important;
  visibility: hidden;
  position: absolute;
  inset: 0;
}`;
document.head.append(sheet);

export const keptLaidOut = { dataSet: { list: true } };
