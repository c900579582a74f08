title: Flats and the backward extension
durationMin: 8
steps:
  - title: One flat, F major
    text: >-
      A flat, ♭, lowers a note by a half step. This key signature turns every B into B flat. On the
      G string that is easy: use your second finger where you would have used the third.
    teaches: [key:F, note:Bb2]
    example:
      abc: 'G,, A,, B,, C, |'
      key: F
      show: [staff, fingerboard]
      focus: 3
  - title: Reach back for B flat
    text: >-
      On the A string, B flat lies behind your first finger. Straighten that finger and point it
      back toward the pegs, so that it meets the string on its side. The rest of the hand stays put.
      This is a backward extension, marked with an x.
    teaches: [extension:backward, note:Bb3]
    example:
      abc: 'A, "_A:1:backward"B, C2 |'
      key: F
      show: [staff, fingerboard]
      focus: 2
  - title: Keep your anchor
    text: >-
      There is now a whole step between fingers 1 and 2. Play C, reach back, and return. If the
      second C is lower than the first, the whole hand has slipped back with the finger.
    example:
      abc: 'C "_A:1:backward"B, C D |'
      key: F
    selfCheck:
      - My thumb stays behind my second finger.
      - My first finger curves again as soon as the extension is over.
  - title: What moves?
    text: You are about to play this note from first position.
    example:
      abc: '"_A:1:backward"B,4 |'
      key: F
      description: Bass clef, one flat. A note just above the top line.
    question:
      choices: [The whole hand, The first finger alone, The first finger and thumb]
      answer: The first finger alone
      hint: Your other fingers still need to find C and D afterwards.
      explanation: >-
        Only the first finger reaches back. The thumb and fingers 2, 3 and 4 keep their places.
exercise:
  score: evening-in-f
  text: >-
    Open the hand while the note before each high B flat is still sounding. The reach is longer than
    it feels, so this note is more often sharp than flat.
