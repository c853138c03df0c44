import { defineText } from '../define-text';

export const replayText = defineText('replay', {
  title: 'Route replay',
  map: 'Map of the route',
  loading: 'Loading the route…',
  noRoute: 'No route to replay',
  noRouteDetail:
    'A replay needs GPS points. Record outdoors with location on, or import the file from your watch.',
  noWebGl: 'This browser cannot draw the map. Turn on WebGL, or try another browser.',
  play: 'Play',
  pause: 'Pause',
  position: 'Position in the route',
  rate: 'Replay speed: {{rate}}×',
  times: '{{rate}}×',
  colourBy: 'Colour by',
  pace: 'Pace',
  speed: 'Speed',
  heartRate: 'Heart rate',
  bpm: 'bpm',
  distance: 'Distance',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  scale: 'The colours change at {{edges}} {{unit}}',
});
