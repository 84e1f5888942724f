// Nothing is laid out here, and a virtualised list renders no row until its views have a size.
import { View } from 'react-native';

const WIDTH = 390;
const SCROLL_VIEW_HEIGHT = 844;
const VIEW_HEIGHT = 60;

// The preset's host components all share this one mock function.
View.prototype.measure.mockImplementation(function measure(callback) {
  const isScrollView = 'scrollTo' in this;
  callback(0, 0, WIDTH, isScrollView ? SCROLL_VIEW_HEIGHT : VIEW_HEIGHT, 0, 0);
});
