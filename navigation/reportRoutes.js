import ExportScreen from '../screens/reports/ExportScreen';
import ReportScreen from '../screens/reports/ReportScreen';
import TemplateFormScreen from '../screens/reports/TemplateFormScreen';
import TemplatesScreen from '../screens/reports/TemplatesScreen';

export default [
  { name: 'Export', component: ExportScreen },
  { name: 'Report', component: ReportScreen },
  { name: 'Templates', component: TemplatesScreen },
  { name: 'TemplateForm', component: TemplateFormScreen },
];
