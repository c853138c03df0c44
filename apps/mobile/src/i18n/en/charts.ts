import { defineText } from '../define-text';

export const chartText = defineText('charts', {
  described: '{{label}}. {{detail}}',
  reading: '{{x}}: {{y}}',
  longSeries: 'From {{first}} to {{last}}. Lowest {{lowest}}, highest {{highest}}',
  noReading: 'no data',
  planned: 'Planned',
});
