export { isForeground as hasAttention, onForegroundChange as onAttentionChange } from './foreground'
