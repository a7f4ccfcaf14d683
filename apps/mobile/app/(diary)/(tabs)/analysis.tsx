export { AnalysisScreen as default } from '../../../src/screens/analysis/AnalysisScreen';
