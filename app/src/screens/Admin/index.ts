export {AdminEditorScreen} from './AdminEditorScreen';
export {AdminListScreen} from './AdminListScreen';
export {AdminScreen} from './AdminScreen';
export {AdminReportsScreen} from './reports/AdminReportsScreen';
export {AdminImportScreen} from './import/AdminImportScreen';
