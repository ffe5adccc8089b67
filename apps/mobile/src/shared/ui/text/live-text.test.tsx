import { render, screen } from '@testing-library/react-native'
import { announceMessage } from '../../lib/announce'
import { LiveText } from './live-text'

jest.mock('../../lib/announce')

const getAnnouncements = () => jest.mocked(announceMessage).mock.calls.flat()

beforeEach(() => {
  jest.mocked(announceMessage).mockClear()
})

test('an alert is announced when it mounts', () => {
  render(<LiveText role="alert">Enter a name.</LiveText>)
  expect(getAnnouncements()).toEqual(['Enter a name.'])
})

test('other text is announced only when it changes', () => {
  render(<LiveText>1 selected</LiveText>)
  screen.rerender(<LiveText>2 selected</LiveText>)
  expect(getAnnouncements()).toEqual(['2 selected'])
})
