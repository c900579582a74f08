title: Sharps and the forward extension
durationMin: 9
steps:
  - title: A note out of reach
    text: >-
      In D major every C is sharp, even the one on the G string, a half step past your fourth
      finger. Leave finger 1 on A and move your thumb and the other three fingers a half step toward
      the bridge. Now 2 plays B and 4 plays C sharp.
    teaches: [extension:forward, note:C#3]
    example:
      abc: 'A,, "_G:1:forward"B,, "_G:1:forward"C, D, |'
      key: D
      show: [staff, fingerboard]
      focus: 3
  - title: Open between 1 and 2
    text: >-
      This forward extension is the shape you made for B flat, one half step further along. The
      little finger never stretches by itself. Let your elbow come forward, and stop for a rest if
      anything aches.
    example:
      abc: '"_G:1:forward"A,, "_G:1:forward"B,, "_G:1:forward"A,, "_G:1:forward"C, |'
      key: D
    selfCheck:
      - My thumb has travelled with my second finger.
      - Fingers 2, 3 and 4 are curved and spaced as usual.
  - title: Low F sharp
    text: >-
      The C string works the same way. Keep your first finger on D and open the hand, so that the
      second plays E and the fourth plays F sharp. It lies just a half step below the open G.
    teaches: [note:F#2]
    example:
      abc: 'D,, "_C:1:forward"E,, "_C:1:forward"F,, G,, |'
      key: D
      show: [staff, fingerboard]
      focus: 3
  - title: Spot the extension
    text: Which of these notes cannot be played with a closed hand in first position?
    example:
      abc: 'F, E, D, "_G:1:forward"C, |'
      key: D
      description: >-
        Bass clef, two sharps. Four notes step down from the fourth line to the second space.
    question:
      choices: [The first, The second, The last]
      answer: The last
      hint: >-
        Apply the key signature to each note. F sharp on the D string is an ordinary third finger.
      explanation: >-
        The last note is C sharp on the G string. Open your hand during the open D before it.
exercise:
  score: deep-waters
  text: >-
    An x before a finger number tells you that the hand is open. Let it close and rest whenever the
    music allows.
