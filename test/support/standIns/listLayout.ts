// FlashList draws only what fits, and under jest nothing has a size. This gives it room for nine rows.
const screenSize = () => ({ x: 0, y: 0, width: 400, height: 900 });

module.exports = {
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: screenSize,
  measureFirstChildLayout: screenSize,
  measureItemLayout: () => ({ ...screenSize(), height: 100 }),
};
