export { useCardProgram } from './hooks/useCardProgram';
export { CardProgramScreen } from './screens/CardProgramScreen';
