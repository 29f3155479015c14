export { CsvExportScreen as default } from '@/src/features/export/presentation/screens/CsvExportScreen';
