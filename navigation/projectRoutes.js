import ProjectDetailScreen from '../screens/projects/ProjectDetailScreen';
import ProjectFormScreen from '../screens/projects/ProjectFormScreen';

export default [
  { name: 'ProjectDetail', component: ProjectDetailScreen },
  { name: 'ProjectForm', component: ProjectFormScreen },
];
